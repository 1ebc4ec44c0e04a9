export { EraseScreen as default } from "../settings/EraseScreen";
