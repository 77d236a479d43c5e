import type { Booking } from "@nightlife/contract";

export const hasPass = <Known extends Booking>(booking: Known): booking is Known & { passCode: string } =>
  !!booking.passCode && (booking.state === "locked" || booking.state === "seated");
