import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Column, Divider, FactRow } from "../../../components/ui";
import type { WorkingLine } from "../services/explainRequest";

type WorkingLinesProps = { lines: WorkingLine[]; details?: Partial<Record<WorkingLine["kind"], string>> };

export function WorkingLines({ lines, details }: WorkingLinesProps) {
  const { t } = useTranslation("bills");
  return (
    <Column>
      {lines.map(({ kind, fen, isSum }, index) => (
        <Fragment key={kind}>
          {isSum && <Divider />}
          <FactRow
            testID={`line-${kind}`}
            label={t(`working.${kind}`)}
            detail={details?.[kind]}
            fen={fen}
            strong={index === lines.length - 1}
          />
        </Fragment>
      ))}
    </Column>
  );
}
