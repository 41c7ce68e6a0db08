import { completeOwnAddress } from "@aflos/rules/own-address";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { fetchNearestTown } from "@/services/places";

/** `code` is "permissionDenied" or "positionUnavailable". */
export class LocationError extends Error {
  constructor(code, cause) {
    super(`Device location failed: ${code}`, { cause });
    this.code = code;
  }
}

async function readPosition(location) {
  try {
    if (await location.requestPermission()) return await location.getPosition();
  } catch (error) {
    throw new LocationError("positionUnavailable", error);
  }
  throw new LocationError("permissionDenied");
}

/** A mutation that places `typedText`, or else the nearest town's name, at the device's position. */
export function useDevicePlace() {
  const { location } = useServices();
  return useMutation({
    async mutationFn(typedText) {
      const position = await readPosition(location);
      const town = await fetchNearestTown(position).catch((error) => {
        // A typed address can do without the town, so that an offline draft gets its coordinates.
        if (!typedText || !error.isConnectionFailure) throw error;
      });
      return { text: completeOwnAddress(typedText, town?.text), ...position };
    },
  });
}
