import { Button } from "../components/base/Button";
import { Card } from "../components/base/Card";
import { Passage } from "../components/base/Passage";
import { JobProgress } from "../components/feedback/ProgressBar";
import { BackButton } from "../components/frames/BackButton";
import { Screen } from "../components/frames/Screen";
import { ScreenTitle } from "../components/frames/ScreenTitle";
import { Sheet } from "../components/frames/Sheet";
import { useJob } from "../hooks/useJob";
import { useEntryCountQuery } from "../store/reads";
import { LastBackup } from "./LastBackup";
import { Outcome } from "./Outcome";
import { RestoreOffer } from "./RestoreOffer";
import { SavedQuestion } from "./SavedQuestion";
import { useBackingUp } from "./useBackingUp";
import { useRestoring } from "./useRestoring";

export function BackupScreen() {
  // One job for both directions, so a backup and a restore never overlap.
  const job = useJob();
  const backingUp = useBackingUp(job);
  const { chooseFile, offer, replaceAll } = useRestoring(job);
  const { data: entriesHere } = useEntryCountQuery();
  const busy = job.status !== null;
  const question = backingUp.isAsking && <SavedQuestion onAnswer={backingUp.answer} />;
  const news = job.outcome ? <Outcome text={job.outcome} /> : question;
  // On a new phone, the thing to do here is restore.
  const isEmpty = entriesHere === 0;

  return (
    <Screen
      error={offer.isOpen ? undefined : job.error}
      actions={
        job.status && !offer.isOpen ? (
          <JobProgress {...job.status} onCancel={job.cancel} />
        ) : (
          <>
            <BackButton />
            <Button
              large
              grow
              look={isEmpty ? "primary" : "plain"}
              label="Restore"
              onPress={chooseFile}
            />
          </>
        )
      }
    >
      <ScreenTitle eyebrow="Settings">Backup & restore</ScreenTitle>
      {!offer.isOpen && news}
      <Card raised>
        <LastBackup entriesHere={entriesHere} />
        <Button
          large
          look={isEmpty ? "plain" : "primary"}
          label="Create backup"
          disabled={busy}
          onPress={backingUp.share}
        />
        <Button large label="Save to a folder" disabled={busy} onPress={backingUp.saveToFolder} />
      </Card>
      <Passage
        title="A backup file is your only copy"
        text="Your journal is left out of iCloud and Google backups and of phone-to-phone transfers. Keep a backup file somewhere other than this phone."
      />
      <Passage
        title="Keep it somewhere private"
        text="The file isn’t encrypted. Anyone who has it can read it."
      />
      <Sheet control={offer} title="Restore this backup?" locked={busy}>
        {offer.subject && (
          <RestoreOffer
            backup={offer.subject}
            entriesHere={entriesHere}
            job={job}
            news={news}
            onBackUp={backingUp.share}
            onCancel={offer.close}
            onReplace={replaceAll}
          />
        )}
      </Sheet>
    </Screen>
  );
}
