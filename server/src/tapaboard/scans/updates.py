"""Recounts the trips that a committed change affects, and announces the new counts."""

from collections import defaultdict
from collections.abc import Mapping, Sequence

from tapaboard.attendance.counts import Counts, TripKey, count_trips
from tapaboard.realtime.schemas import CountsUpdateEvent
from tapaboard.scans.context import UploadContext
from tapaboard.scans.schemas import Scan


async def publish_scans(context: UploadContext, scans: Sequence[Scan]) -> list[Counts]:
    """Announce each scan to its bus and its student's bus. Return the counts of the former."""
    scans_by_trip: defaultdict[TripKey, list[Scan]] = defaultdict(list)
    for scan in scans:
        for bus_id in {scan.bus_id, scan.student_bus_id or scan.bus_id}:
            scans_by_trip[TripKey(bus_id, scan.service_date, scan.trip)].append(scan)
    counts_by_trip = await publish_trips(context, scans_by_trip)
    scanned_trips = (TripKey(scan.bus_id, scan.service_date, scan.trip) for scan in scans)
    return [counts_by_trip[key] for key in dict.fromkeys(scanned_trips)]


async def publish_trips(
    context: UploadContext, scans_by_trip: Mapping[TripKey, list[Scan]]
) -> dict[TripKey, Counts]:
    """Count each trip, and emit `counts:update` with its changed scans after the response."""
    keys = list(scans_by_trip)
    all_counts = await count_trips(context.connection, clock=context.clock, keys=keys)
    counts_by_trip = dict(zip(keys, all_counts, strict=True))
    updates = [
        CountsUpdateEvent(**vars(counts), scans=scans_by_trip[key])
        for key, counts in counts_by_trip.items()
    ]
    context.background_tasks.add_task(context.publisher.emit_counts_updates, updates)
    return counts_by_trip
