export { KindsScreen as default } from "../../kinds/KindsScreen";
