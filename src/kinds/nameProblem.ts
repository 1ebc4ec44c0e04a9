import { BLOOD_PRESSURE } from "../data/entry";
import { problemWith, rules } from "../data/fieldRules";
import { nameKey, tidyName } from "../data/kindNames";
import type { EventKind } from "../data/types";

/** `own` is the kind being renamed, which may keep its name or change its case. */
export function nameProblem(
  typed: string,
  kinds: EventKind[],
  own?: EventKind,
): string | undefined {
  const broken = problemWith(rules.kindName, tidyName(typed));
  const key = nameKey(typed);
  if (broken || (own && nameKey(own.name) === key)) return broken;
  if (key === nameKey(BLOOD_PRESSURE.name))
    return "Blood pressure has its own button on the Journal. Choose another name.";

  const twin = kinds.find((kind) => nameKey(kind.name) === key);
  return (
    twin && `You already have ${twin.archived ? "an archived" : "a"} kind called “${twin.name}”.`
  );
}
