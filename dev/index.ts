// Fast Refresh first, then the themes, which must exist before any module makes its styles.
import "@expo/metro-runtime";
import "../src/styles/unistyles";
import "./preview.css";
import "./touchHabits";
import { startApp } from "../src/startApp";
import { hasLargeText, scaleText } from "./panel/textSize";
import { PreviewPage } from "./PreviewPage";
import { browser } from "./standIns/browser";

if (hasLargeText) scaleText(2);
startApp(browser, PreviewPage);
