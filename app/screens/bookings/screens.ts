// Loaded together: code that two lazy files share would go into the web app's first download.
export { DrivingLessonsScreen } from './DrivingLessonsScreen';
export { EditSessionScreen } from './EditSessionScreen';
export { EditSlotScreen } from './EditSlotScreen';
export { NewSessionScreen, NewSlotScreen } from './NewTimeScreen';
export { SessionListScreen } from './SessionListScreen';
export { SlotListScreen } from './SlotListScreen';
export { TheoryBookingScreen } from './TheoryBookingScreen';
