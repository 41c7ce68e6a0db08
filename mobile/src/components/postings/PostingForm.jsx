import { MAX_EXPLANATION_LENGTH } from "@aflos/rules/limits";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { FormTextField } from "@/components/ui/FormTextField";
import { LockIcon } from "@/components/ui/icons";
import { LocationField, PeriodFields, PositionsField, ShiftTypeField } from "./PostingFields";
import { EditEffectHint, PayHint, ReachHint } from "./PostingHints";

/** The form of Post shift and Edit. `form` comes from usePostingForm; `notice` renders first. */
export function PostingForm({ form, notice }) {
  const { t } = useTranslation();
  const {
    control,
    original,
    scrollRef,
    contentRef,
    registerRow,
    setTime,
    updateTimes,
    isSaving,
    submit,
  } = form;
  const positionsFilled = original?.positionsFilled ?? 0;
  const isLocked = positionsFilled > 0;

  const footer = (
    <>
      {original ? (
        <EditEffectHint control={control} original={original} />
      ) : (
        <ReachHint control={control} />
      )}
      <Button
        label={t(original ? "postingForm.save" : "postingForm.publish")}
        isLoading={isSaving}
        onPress={submit}
      />
    </>
  );

  return (
    <FormScrollView ref={scrollRef} footer={footer}>
      <View ref={contentRef} className="gap-4">
        {notice}
        {isLocked && <Banner icon={LockIcon} message={t("postingForm.locked")} />}
        <View ref={registerRow("location")}>
          <LocationField control={control} disabled={isLocked} />
        </View>
        <View ref={registerRow("type")}>
          <ShiftTypeField control={control} disabled={isLocked} onChanged={updateTimes} />
        </View>
        <View ref={registerRow("startAt", "endAt")}>
          <PeriodFields control={control} disabled={isLocked} onChange={setTime} />
        </View>
        <View ref={registerRow("ratePerHour", "positions")} className="flex-row gap-2">
          <FormTextField
            control={control}
            name="ratePerHour"
            label={t("postingForm.rate")}
            prefix="€"
            suffix={t("units.perHour")}
            inputMode="decimal"
            className="min-w-[150px] flex-1"
          />
          <PositionsField control={control} positionsFilled={positionsFilled} />
        </View>
        <PayHint control={control} original={original} />
        <View ref={registerRow("explanation")}>
          <FormTextField
            control={control}
            name="explanation"
            label={t("postingForm.explanation")}
            placeholder={t("postingForm.explanationPlaceholder")}
            isOptional
            multiline
            maxCharacters={MAX_EXPLANATION_LENGTH}
          />
        </View>
      </View>
    </FormScrollView>
  );
}
