import { Passage } from "../components/base/Passage";
import { BackButton } from "../components/frames/BackButton";
import { Screen } from "../components/frames/Screen";
import { ScreenTitle } from "../components/frames/ScreenTitle";

// docs/privacy.md says what makes each of these true. Change the two together.
const STATEMENT = {
  "Your journal stays on this phone":
    "Ebbnote has no account and never uses the network. It has no adverts, analytics or crash reports, and its makers receive nothing from it.",
  "It is kept out of the phone’s backups":
    "iCloud, Google backups and phone-to-phone transfers leave your journal out. If you lose this phone or remove the app, a backup file that you made is your only copy.",
  "Files go only where you send them":
    "Exports and backups aren’t encrypted, so anyone who has one can read it. Ebbnote deletes its own copies when you open it a day or more later.",
  "Your phone’s lock protects it":
    "Ebbnote has no lock of its own. Anyone who can unlock this phone can read your journal.",
  "It asks for one thing":
    "Permission to notify, and only when you turn on the backup reminder. The reminder says nothing about your health.",
  "Deleted means gone":
    "Deleting an entry overwrites it in the journal’s file. Erase all data removes everything that Ebbnote keeps, but not the files you saved elsewhere.",
};

export function PrivacyScreen() {
  return (
    <Screen actions={<BackButton />}>
      <ScreenTitle eyebrow="Settings">Privacy statement</ScreenTitle>
      {Object.entries(STATEMENT).map(([title, text]) => (
        <Passage key={title} title={title} text={text} />
      ))}
    </Screen>
  );
}
