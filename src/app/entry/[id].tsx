export { EntryDetailScreen as default } from "../../editor/EntryDetailScreen";
