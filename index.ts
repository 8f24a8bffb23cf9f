import "@/styles/unistyles";

import { excludeDocumentsFromCloudBackup } from "@/adapters/cloud-backup";
import { createDeviceServices } from "@/adapters/device-services";
import { registerApp } from "@/register-app";

void excludeDocumentsFromCloudBackup();
registerApp(createDeviceServices);
