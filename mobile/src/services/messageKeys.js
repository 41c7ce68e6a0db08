export const BADGES_KEY = ["badges"];
export const BLOCKS_KEY = ["blocks"];

export const CONVERSATION_KEYS = {
  all: ["conversations"],
  inbox: ["conversations", "inbox"],
  details: ["conversations", "detail"],
  getDetail: (conversationId) => ["conversations", "detail", conversationId],
  getMessages: (conversationId) => ["conversations", "messages", conversationId],
};
