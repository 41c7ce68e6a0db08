import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "./FormTextField";
import { IconButton } from "./IconButton";
import { EyeIcon, EyeOffIcon } from "./icons";

/** Pass autoComplete="new-password" where a password manager should suggest one. */
export function FormPasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <IconButton
          icon={isVisible ? EyeOffIcon : EyeIcon}
          iconSize={20}
          label={t(isVisible ? "fields.hidePassword" : "fields.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
          className="-mr-3"
        />
      }
      {...props}
    />
  );
}
