export * from "./MemberPicker.jsx";
export * from "./RoomList.jsx";
export * from "./ThreadList.jsx";
