export type Rooms = object;
