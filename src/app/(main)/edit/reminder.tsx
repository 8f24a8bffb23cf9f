export { ReminderEditScreen as default } from "@/features/periods/screens/reminder-edit-screen";
