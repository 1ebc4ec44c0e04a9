export { ExportScreen as default } from "../export/ExportScreen";
