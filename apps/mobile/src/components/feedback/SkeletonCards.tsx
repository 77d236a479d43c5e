import { useTranslation } from "react-i18next";
import { sizes, space } from "../../constants/tokens";
import { Card } from "../ui/Card";
import { Column } from "../ui/Column";
import { Row } from "../ui/Row";
import { Skeleton } from "./Skeleton";

type SkeletonCardsProps = { count?: number };

export function SkeletonCards({ count = 4 }: SkeletonCardsProps) {
  const { t } = useTranslation("common");
  return (
    <Column accessible role="progressbar" aria-label={t("loading")} gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="md">
          <Row gap="md">
            <Skeleton round width={sizes.portrait} height={sizes.portrait} />
            <Column grow>
              <Skeleton width="70%" />
              <Skeleton width="45%" height={space.md} />
            </Column>
          </Row>
          <Skeleton height={space.md} />
        </Card>
      ))}
    </Column>
  );
}
