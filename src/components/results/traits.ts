import {
  INTEREST_AREAS,
  PERSONALITY_TRAITS,
  SEL_COMPETENCIES,
  type TestKind,
  type TestResult,
} from "@waymark/contract/results";

import { i18n } from "../../i18n/i18n";
import type { ScoreBar } from "../charts/ScoreBars";

const KNOWN_TRAITS: Record<TestKind, readonly string[]> = {
  personality: PERSONALITY_TRAITS,
  sel: SEL_COMPETENCIES,
  interests: INTEREST_AREAS,
};

const LOW_SCORE_LIMIT = 40;
const HIGH_SCORE_LIMIT = 60;

export interface TraitBar extends ScoreBar {
  meaning: string;
  tip?: string;
}

function isOneOf<Name extends string>(names: readonly Name[], name: string): name is Name {
  return (names as readonly string[]).includes(name);
}

function getLevel(score: number): "low" | "middle" | "high" {
  if (score < LOW_SCORE_LIMIT) return "low";
  return score > HIGH_SCORE_LIMIT ? "high" : "middle";
}

function describeChange(score: number, previousScore: number | undefined): string | undefined {
  if (previousScore === undefined) return undefined;
  const change = Math.round(score) - Math.round(previousScore);
  if (change === 0) return i18n.t("results.noChange");
  return i18n.t(change > 0 ? "results.up" : "results.down", { points: Math.abs(change) });
}

function describeTrait(name: string, score: number, previousScore: number | undefined) {
  const { t } = i18n;
  if (isOneOf(PERSONALITY_TRAITS, name)) {
    const level = getLevel(Math.round(score));
    return {
      label: t(`traits.personality.${name}.name`),
      detail:
        level === "middle" ? t("results.inBetween") : t(`traits.personality.${name}.${level}Word`),
      meaning: t(`traits.personality.${name}.meaning`),
      tip: t(`traits.personality.${name}.${level}Tip`),
    };
  }
  if (isOneOf(SEL_COMPETENCIES, name)) {
    return {
      label: t(`traits.sel.${name}.name`),
      detail: describeChange(score, previousScore),
      meaning: t(`traits.sel.${name}.meaning`),
      tip: t(`traits.sel.${name}.tip`),
    };
  }
  if (isOneOf(INTEREST_AREAS, name)) {
    return {
      label: t(`traits.interests.${name}.name`),
      meaning: t(`traits.interests.${name}.meaning`),
    };
  }
  return {
    label: name.charAt(0).toUpperCase() + name.slice(1).replaceAll("_", " "),
    meaning: t("results.unknownTrait"),
  };
}

/** The result's known traits in their usual order, then any others under their own names. */
export function buildTraitBars(
  { kind, scores }: TestResult,
  previous: TestResult | undefined,
): TraitBar[] {
  return [...new Set([...KNOWN_TRAITS[kind], ...Object.keys(scores)])].flatMap((name) => {
    const score = scores[name];
    return score === undefined
      ? []
      : [{ key: name, score, ...describeTrait(name, score, previous?.scores[name]) }];
  });
}
