import { useShallow } from "zustand/react/shallow";
import { useDraftStore } from "@/contexts/draftStore";

function selectVisibleDrafts({ drafts }) {
  return drafts
    .filter((draft) => !draft.isDiscarded)
    .sort((first, second) => new Date(first.posting.startAt) - new Date(second.posting.startAt));
}

/** Returns the shifts that are still to be published, soonest first. */
export function useDrafts() {
  return useDraftStore(useShallow(selectVisibleDrafts));
}
