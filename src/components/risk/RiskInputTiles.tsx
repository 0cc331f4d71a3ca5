import { RISK_INPUT_NAMES, type RiskFlag } from "@waymark/contract/risk";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import type { Tone } from "../../theme";
import { FigureTile, MIN_TILE_WIDTH } from "../ui/FigureTile";
import { WrapRow } from "../ui/WrapRow";
import { describeFlagBriefly, formatRiskInput } from "./risk-text";
import type { CurrentRisk } from "./useCurrentRisk";

function getFlagTone(flags: RiskFlag[]): Tone {
  if (flags.some((flag) => flag.kind === "underCritical")) return "danger";
  return flags.length > 0 ? "warning" : "primary";
}

export function RiskInputTiles({ risk }: { risk: CurrentRisk }) {
  const { t } = useTranslation();
  const { gradeScale } = useMe().school;
  return (
    <WrapRow minChildWidth={MIN_TILE_WIDTH}>
      {RISK_INPUT_NAMES.map((name) => {
        const value = risk.current.inputs[name];
        const label = t(`risk.inputs.${name}`);
        if (value === null)
          return (
            <FigureTile
              key={name}
              label={label}
              value="–"
              caption={t("risk.notReceived")}
              tone="neutral"
            />
          );

        const flags = risk.flags.filter((flag) => flag.input === name);
        const caption =
          flags.map((flag) => describeFlagBriefly(flag, gradeScale)).join("\n") || t("risk.noFlag");
        return (
          <FigureTile
            key={name}
            label={label}
            value={formatRiskInput(name, value, gradeScale)}
            caption={caption}
            tone={getFlagTone(flags)}
          />
        );
      })}
    </WrapRow>
  );
}
