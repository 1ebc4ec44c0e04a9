import { useState } from "react";

import { AppText } from "../components/base/AppText";
import { Button } from "../components/base/Button";
import { Group } from "../components/base/Group";
import { SectionHeading } from "../components/base/Label";
import { Notice } from "../components/feedback/Notice";
import { JobProgress } from "../components/feedback/ProgressBar";
import { RangeFields } from "../components/forms/RangeFields";
import { Segments } from "../components/forms/Segments";
import { ToggleRow } from "../components/forms/Toggle";
import { TopicChips } from "../components/forms/TopicChips";
import { BackButton } from "../components/frames/BackButton";
import { Screen } from "../components/frames/Screen";
import { ScreenTitle } from "../components/frames/ScreenTitle";
import { useClock } from "../hooks/useClock";
import { useDevice } from "../hooks/useDevice";
import { useExtent } from "../hooks/useExtent";
import { useJob } from "../hooks/useJob";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { selectTopics } from "../store/slices/journal";
import { editSettings } from "../store/writes/settings";
import { countOfEntries } from "../utils/counts";
import { exportJournal, exportProblem, type ExportRequest, FORMATS } from "./exportJournal";
import { paperFor } from "./paper";

const EXPORTING = {
  label: "Making your file",
  canHang: true,
  failure:
    "The file couldn’t be made or shared. Check that the phone has free space and try again.",
};
const PURPOSES = {
  A4: "an A4 report for a clinician",
  Letter: "a Letter report for a clinician",
  csv: "a table for a spreadsheet",
};

export function ExportScreen() {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const clock = useClock();
  const topics = useAppSelector(selectTopics);
  const history = useAppSelector((state) => state.filters.history);
  const [range, setRange] = useState(history.range);
  const [topicIds, setTopicIds] = useState(history.topicIds);
  const [notes, setNotes] = useState(true);
  const [format, setFormat] = useState<ExportRequest["format"]>("pdf");
  const job = useJob();

  const selection = { range, topicIds };
  const { days, count, isValid } = useExtent(selection, clock.today);
  const problem = count === undefined ? undefined : exportProblem(count, format);
  const purpose = PURPOSES[format === "csv" ? format : paperFor(device.locale().region).name];

  const generate = () =>
    job.run(EXPORTING, async (progress) => {
      const file = await dispatch(exportJournal({ selection, notes, format }, progress));
      await device.files.share(file);
      // The file is out. Failing to remember its range is not worth an error.
      if (typeof range === "string")
        await dispatch(editSettings({ lastExportRange: range })).catch(() => {});
    });

  return (
    <Screen
      error={problem ?? job.error}
      actions={
        job.status ? (
          <JobProgress {...job.status} onCancel={job.cancel} />
        ) : (
          <>
            <BackButton />
            <Button
              large
              grow
              look="primary"
              label="Generate"
              disabled={!isValid || problem !== undefined}
              onPress={generate}
            />
          </>
        )
      }
    >
      <ScreenTitle eyebrow="History">Export</ScreenTitle>
      <RangeFields range={range} days={days} clock={clock} onChange={setRange} />
      <SectionHeading text="Include" />
      <TopicChips
        topics={topics}
        chosenIds={topicIds ?? topics.map(({ id }) => id)}
        onChange={setTopicIds}
      />
      {history.minSeverity !== undefined && (
        <Notice
          quiet
          text="History’s severity filter doesn’t apply here. An export holds entries of every severity."
        />
      )}
      <Group>
        <ToggleRow label="Include notes" on={notes} onChange={setNotes} />
      </Group>
      <Segments
        label="Format"
        options={FORMATS}
        value={format}
        nameOf={(name) => name.toUpperCase()}
        onChange={setFormat}
      />
      <AppText as="small" tone="muted" centered aria-live="polite">
        {count === undefined || problem ? " " : `${countOfEntries(count)}, as ${purpose}`}
      </AppText>
    </Screen>
  );
}
