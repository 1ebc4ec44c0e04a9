import { Group } from "../components/base/Group";
import { Icon } from "../components/base/Icon";
import { ListRow } from "../components/base/ListRow";
import { useAnnouncement } from "../hooks/useAnnouncement";

/** Says that a backup or a restore has worked. */
export function Outcome({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <Group>
      <ListRow label={text} before={<Icon name="check" />} />
    </Group>
  );
}
