export function requestCover(user, shift, fields?) {
  return user.post("/swaps", { type: "cover", shiftId: shift.id, ...fields });
}

export function requestSwap(user, shift, targetShift) {
  return user.post("/swaps", { type: "swap", shiftId: shift.id, targetShiftId: targetShift.id });
}

export function offerOpenShift(admin, shift, fields?) {
  return admin.post("/swaps", { type: "openShift", shiftId: shift.id, ...fields });
}

/** Resolves to the response, whatever its status. */
export function sendAction(user, request, action) {
  return user.request("POST", `/swaps/${request.id}/${action}`);
}
