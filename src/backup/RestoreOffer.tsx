import { extent } from "d3-array";
import type { ReactNode } from "react";

import { Button } from "../components/base/Button";
import { Group } from "../components/base/Group";
import { FigureRow } from "../components/base/ListRow";
import { Notice } from "../components/feedback/Notice";
import { JobProgress } from "../components/feedback/ProgressBar";
import { SheetBody } from "../components/frames/SheetBody";
import { dayOf } from "../data/days";
import { describeRange } from "../data/range";
import type { Job } from "../hooks/useJob";
import { useAppSelector } from "../hooks/useStore";
import { selectRunning } from "../store/slices/timers";
import { countOfEntries, formatCount } from "../utils/counts";
import type { Backup } from "./readBackup";
import { sizeOf } from "./restoreBackup";

function describeDates({ events, readings }: Backup): string {
  const times = events
    .map(({ startAt }) => startAt)
    .concat(readings.map(({ measuredAt }) => measuredAt));
  const [first, last] = extent(times);
  return first === undefined ? "None" : describeRange({ first: dayOf(first), last: dayOf(last) });
}

function describeLoss(entries: number | undefined, running: number): string {
  if (entries === undefined) return "This removes every entry on this phone.";
  if (entries === 0)
    return "There are no entries on this phone to remove. Its kinds are replaced by the backup’s.";
  const ofThem = entries === 1 ? ", which is still running" : `, ${running} of them still running`;
  return `This removes the ${countOfEntries(entries)} on this phone${running > 0 ? ofThem : ""}.`;
}

interface Props {
  backup: Backup;
  entriesHere: number | undefined;
  job: Job;
  /** What a backup made from here has to say. */
  news: ReactNode;
  onBackUp: () => void;
  onCancel: () => void;
  onReplace: (backup: Backup) => void;
}

export function RestoreOffer({
  backup,
  entriesHere,
  job,
  news,
  onBackUp,
  onCancel,
  onReplace,
}: Props) {
  const running = useAppSelector(selectRunning).length;
  const timers = backup.events.filter(({ endAt }) => endAt === null).length;
  const choice = (
    <>
      <Button large oneOf={2} label="Cancel" onPress={onCancel} />
      <Button large oneOf={2} look="danger" label="Replace all" onPress={() => onReplace(backup)} />
    </>
  );
  return (
    <SheetBody
      error={job.error}
      actions={job.status ? <JobProgress {...job.status} onCancel={job.cancel} /> : choice}
    >
      {news}
      <Group>
        <FigureRow label="Entries" figure={formatCount(sizeOf(backup))} />
        {timers > 0 && <FigureRow label="Still running" figure={formatCount(timers)} />}
        <FigureRow label="Dates" figure={describeDates(backup)} />
        <FigureRow label="App version" figure={backup.appVersion} />
      </Group>
      <Notice quiet={entriesHere === 0} text={describeLoss(entriesHere, running)} />
      {entriesHere !== 0 && (
        <Button
          label="Back up this phone first"
          disabled={job.status !== null}
          onPress={onBackUp}
        />
      )}
    </SheetBody>
  );
}
