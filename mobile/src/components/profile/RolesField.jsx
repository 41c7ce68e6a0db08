import { ROLES } from "@aflos/rules/enums";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field } from "@/components/ui/Field";
import { ChoiceCard } from "./ChoiceCard";

export function RolesField({ control, onRoleRemoved }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "roles" });
  const hasRole = (role) => field.value.includes(role);

  function toggleRole(toggledRole) {
    if (hasRole(toggledRole)) onRoleRemoved(toggledRole);
    field.onChange(ROLES.filter((role) => (role === toggledRole ? !hasRole(role) : hasRole(role))));
  }

  return (
    <Field label={t("profile.roles")} error={fieldState.error?.message}>
      <View role="group" aria-label={t("profile.roles")} className="gap-2">
        {ROLES.map((role) => (
          <ChoiceCard
            key={role}
            role="checkbox"
            label={t(`role.${role}`)}
            description={t(`roleDescription.${role}`)}
            isChecked={hasRole(role)}
            onPress={() => toggleRole(role)}
          />
        ))}
      </View>
    </Field>
  );
}
