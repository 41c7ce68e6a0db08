/** Indexes the sockets that are connected to this process by user id. */
export function createSocketRegistry(io) {
  const socketsByUserId = new Map();

  io.on("connection", (socket) => {
    const { userId } = socket.data;
    const sockets = socketsByUserId.get(userId) ?? new Set();
    socketsByUserId.set(userId, sockets.add(socket));
    socket.on("disconnect", () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsByUserId.delete(userId);
    });
  });

  return {
    listUserIds: () => [...socketsByUserId.keys()],
    listUserSockets: (userId) => [...(socketsByUserId.get(userId) ?? [])],
    listAllSockets: () => [...io.of("/").sockets.values()],
  };
}
