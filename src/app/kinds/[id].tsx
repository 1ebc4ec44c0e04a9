export { KindScreen as default } from "../../kinds/KindScreen";
