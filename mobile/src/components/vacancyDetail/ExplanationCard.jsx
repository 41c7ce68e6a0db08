import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";

export function ExplanationCard({ vacancy: { explanation } }) {
  const { t } = useTranslation();
  if (!explanation) return null;
  return (
    <Card className="gap-2">
      <SectionHeading title={t("vacancyDetail.about")} />
      <Text selectable>{explanation}</Text>
    </Card>
  );
}
