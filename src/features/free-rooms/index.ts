export { FreeRoomRow } from './components/FreeRoomRow';
export { FreeRoomWarnings } from './components/FreeRoomWarnings';
export { useFreeRooms, type FreeRooms } from './data/useFreeRooms';
export { listRoomsForGap, type FreeRoom } from './model/freeRooms';
