import { Group } from "../components/base/Group";
import { ListRow } from "../components/base/ListRow";
import { Confirmation } from "../components/frames/Confirmation";
import type { EventKind } from "../data/types";
import { useSheet } from "../hooks/useSheet";
import { useKindUsesQuery } from "../store/reads";
import { countOfEntries } from "../utils/counts";

interface Props {
  kind: EventKind;
  onArchive: (archived: boolean) => void;
  onDelete: () => void;
}

/** The two ways to stop using a kind. */
export function Retirement({ kind: { id, name, archived, builtIn }, onArchive, onDelete }: Props) {
  const { data: uses } = useKindUsesQuery(id);
  const deleting = useSheet();
  const question = uses
    ? {
        title: "This kind is in use",
        message: `${name} has ${countOfEntries(uses)}, so it can’t be deleted. Archiving hides it from new entries and keeps its history.`,
        confirm: archived ? "Keep archived" : "Archive",
        onConfirm: () => onArchive(true),
      }
    : {
        title: "Delete this kind?",
        message: `${name} has no entries.`,
        confirm: "Delete",
        destructive: true,
        onConfirm: onDelete,
      };

  return (
    <>
      <Group>
        <ListRow
          label={archived ? "Unarchive" : "Archive"}
          detail={
            archived
              ? "Offer it for new entries again"
              : "Hide it from new entries, and keep its history"
          }
          onPress={() => onArchive(!archived)}
        />
        {!builtIn && (
          <ListRow
            label="Delete kind"
            tone="danger"
            disabled={uses === undefined}
            onPress={deleting.open}
          />
        )}
      </Group>
      <Confirmation control={deleting} {...question} />
    </>
  );
}
