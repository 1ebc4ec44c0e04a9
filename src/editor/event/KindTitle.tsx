import { AppText } from "../../components/base/AppText";
import { Icon } from "../../components/base/Icon";
import { Row } from "../../components/base/Row";
import { Tappable } from "../../components/base/Tappable";
import { Confirmation } from "../../components/frames/Confirmation";
import { Sheet } from "../../components/frames/Sheet";
import { SheetBody } from "../../components/frames/SheetBody";
import { isPoint } from "../../data/timing";
import type { EventFields, EventKind } from "../../data/types";
import { useKindOf } from "../../hooks/useKindOf";
import { useSheet } from "../../hooks/useSheet";
import { useAppSelector } from "../../hooks/useStore";
import { selectKinds } from "../../store/slices/journal";
import { KindChoice } from "./KindChoice";

interface Props {
  fields: EventFields;
  /** Stays on offer even if it is archived. */
  storedKindId: string;
  onChange: (kindId: string) => void;
}

/** An event's title is its kind, and a tap changes it. */
export function KindTitle({ fields, storedKindId, onChange }: Props) {
  const kinds = useAppSelector(selectKinds).filter(
    ({ id, archived }) => !archived || id === storedKindId,
  );
  const kind = useKindOf(fields);
  const choosing = useSheet();
  const dropping = useSheet<EventKind>();

  function choose(next: EventKind) {
    choosing.close();
    if (next.isTimed || isPoint(fields) || next.id === storedKindId) onChange(next.id);
    else dropping.open(next);
  }

  return (
    <>
      <Tappable aria-label={`${kind.name}. Change kind`} onPress={choosing.open}>
        <Row>
          <AppText as="title">{kind.name}</AppText>
          <Icon name="chevron-down" size={18} />
        </Row>
      </Tappable>
      <Sheet control={choosing} title="Change kind">
        <SheetBody>
          <KindChoice kinds={kinds} value={kind} onChange={choose} />
        </SheetBody>
      </Sheet>
      <Confirmation
        destructive
        control={dropping}
        title="Drop the duration?"
        message={`${dropping.subject?.name} isn’t timed, so this entry would keep only its start.`}
        confirm="Drop duration"
        onConfirm={() => dropping.subject && onChange(dropping.subject.id)}
      />
    </>
  );
}
