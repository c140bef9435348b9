export * from "./RoomList.jsx";
export * from "./ThreadList.jsx";
