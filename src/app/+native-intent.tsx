export { deferLink as redirectSystemPath } from "@/features/app-lock/lib/link-guard";
