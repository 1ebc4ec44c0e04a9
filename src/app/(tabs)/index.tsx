export { HomeScreen as default } from "../../journal/HomeScreen";
