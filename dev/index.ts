import "@expo/metro-runtime";
import "@/styles/unistyles";

import { startPreview } from "./preview/start-preview";

void startPreview();
