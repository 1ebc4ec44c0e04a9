// Fast Refresh first, then the themes, which must exist before any module makes its styles.
import "@expo/metro-runtime";
import "../src/styles/unistyles";
import "./preview.css";
import { startApp } from "../src/startApp";
import { PreviewPage } from "./PreviewPage";
import { browser } from "./standIns/browser";

startApp(browser, PreviewPage);
