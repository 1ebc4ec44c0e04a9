export { NewEntryScreen as default } from "../../editor/NewEntryScreen";
