import { api } from "./api";

export async function fetchPlaceSuggestions({ text, limit, signal }) {
  const { items } = await api.get("/places", { params: { q: text, limit }, signal });
  return items;
}

export function fetchNearestTown({ lat, lng }) {
  // A proxy may log the URL, so it holds the position only to about a kilometre.
  return api.get("/places/nearest", { params: { lat: lat.toFixed(2), lng: lng.toFixed(2) } });
}
