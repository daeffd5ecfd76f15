// Loaded as one: on the web, code that separately loaded screens share joins the bundle that students load at start.
export { SheetFormScreen } from '../sheet/form/SheetFormScreen';
export { SheetPickerScreen } from '../sheet/form/SheetPickerScreen';
export { SheetPreviewScreen } from '../sheet/form/SheetPreviewScreen';
export { SchoolSheetScreen } from '../sheet/SchoolSheetScreen';
export { SchoolSheetsScreen } from '../sheet/SchoolSheetsScreen';
export { StudentScreen } from './StudentScreen';
export { StudentsScreen } from './StudentsScreen';
