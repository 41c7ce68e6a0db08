import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ContentScrollView } from "@/components/ui/ContentScrollView";
import {
  CalendarCheckIcon,
  CalendarPlusIcon,
  CalendarSyncIcon,
  CalendarXIcon,
  ClockIcon,
  CopyIcon,
  LockIcon,
  RefreshCwIcon,
} from "@/components/ui/icons";
import { InfoRow } from "@/components/ui/InfoRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useSetCalendarLink } from "@/hooks/useCalendarLink";
import { useConfirm } from "@/hooks/useConfirm";
import { showErrorToast, showToast } from "@/services/toasts";

const FEATURE_ICONS = {
  bookings: CalendarCheckIcon,
  cancellations: CalendarXIcon,
  privacy: LockIcon,
};

function FeatureList() {
  const { t } = useTranslation();
  return (
    <SettingsGroup>
      {Object.entries(FEATURE_ICONS).map(([name, icon]) => (
        <InfoRow
          key={name}
          icon={icon}
          title={t(`calendar.feature.${name}.title`)}
          description={t(`calendar.feature.${name}.text`)}
        />
      ))}
    </SettingsGroup>
  );
}

function LinkCard({ url }) {
  const { t } = useTranslation();

  async function copyLink() {
    if (await setStringAsync(url)) showToast(t("calendar.copied"));
  }

  function openCalendarApp() {
    Linking.openURL(url.replace(/^https?/, "webcal")).catch(() =>
      showToast(t("calendar.noApp"), { type: "error" }),
    );
  }

  return (
    <Card className="gap-3">
      <SectionHeading title={t("calendar.yourLink")} />
      <Text selectable variant="secondary" className="rounded-xl bg-subtle px-3 py-2.5">
        {url}
      </Text>
      <Button icon={CopyIcon} label={t("calendar.copy")} onPress={copyLink} />
      {/* Android has no standard handler for webcal: links. */}
      {Platform.OS !== "android" && (
        <Button
          variant="secondary"
          icon={CalendarPlusIcon}
          label={t("calendar.subscribe")}
          onPress={openCalendarApp}
        />
      )}
      <Text variant="secondary">{t("calendar.instructions")}</Text>
    </Card>
  );
}

export function CalendarLinkSettings({ url }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, mutateAsync, isPending } = useSetCalendarLink();

  async function confirmChange(dialogName, { isEnabled }) {
    const isChanged = await confirm({
      title: t(`calendar.${dialogName}.title`),
      message: t(`calendar.${dialogName}.message`),
      confirmLabel: t(`calendar.${dialogName}.confirm`),
      isDestructive: true,
      action: () => mutateAsync(isEnabled),
    });
    if (isChanged) showToast(t(`calendar.${dialogName}.done`));
  }

  function toggleLink(isEnabled) {
    if (isEnabled) mutate(true, { onError: showErrorToast });
    else confirmChange("switchOff", { isEnabled });
  }

  return (
    <ContentScrollView>
      <SettingsGroup>
        <SwitchRow
          icon={CalendarSyncIcon}
          label={t("calendar.toggle")}
          description={t("calendar.toggleHint")}
          value={url !== null}
          disabled={isPending}
          onChange={toggleLink}
        />
      </SettingsGroup>
      {url ? (
        <>
          <LinkCard url={url} />
          <Banner icon={ClockIcon} message={t("calendar.refreshDelay")} />
          <SettingsGroup>
            <SettingsRow
              icon={RefreshCwIcon}
              label={t("calendar.renew.label")}
              description={t("calendar.renew.hint")}
              trailingIcon={null}
              onPress={() => confirmChange("renew", { isEnabled: true })}
            />
          </SettingsGroup>
        </>
      ) : (
        <FeatureList />
      )}
    </ContentScrollView>
  );
}
