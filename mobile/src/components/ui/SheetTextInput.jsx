// This input tells the sheet about the keyboard, so that the sheet moves clear of it.
export { BottomSheetTextInput as SheetTextInput } from "@gorhom/bottom-sheet";
