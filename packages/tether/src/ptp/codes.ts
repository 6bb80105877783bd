// Standard PTP codes. Vendors reuse each other's numbers, so theirs stay with their dialects.

export const Op = {
  GetDeviceInfo: 0x1001,
  OpenSession: 0x1002,
  CloseSession: 0x1003,
  GetStorageIds: 0x1004,
  GetStorageInfo: 0x1005,
  GetObjectHandles: 0x1007,
  GetObjectInfo: 0x1008,
  GetObject: 0x1009,
  DeleteObject: 0x100b,
  GetPropValue: 0x1015,
  SetPropValue: 0x1016,
  GetPartialObject: 0x101b,
} as const;

export const Status = {
  Ok: 0x2001,
  SessionNotOpen: 0x2003,
  InvalidTransactionId: 0x2004,
  OperationNotSupported: 0x2005,
  InvalidHandle: 0x2009,
  PropNotSupported: 0x200a,
  AccessDenied: 0x200f,
  StoreUnavailable: 0x2013,
  Busy: 0x2019,
  InvalidParameter: 0x201d,
  SessionAlreadyOpen: 0x201e,
} as const;

export const PtpEventCode = { ObjectAdded: 0x4002, StoreAdded: 0x4004, StoreRemoved: 0x4005 } as const;

export const Prop = { BatteryLevel: 0x5001, DateTime: 0x5011 } as const;

export const Format = { Undefined: 0x3000, Folder: 0x3001, Jpeg: 0x3801 } as const;

export const StoreType = { BuiltInRam: 3, RemovableRam: 4 } as const;

export const ALL_STORAGES = 0xffffffff;
export const ROOT_FOLDER = 0xffffffff;

export function hex(code: number): string {
  return `0x${code.toString(16).toUpperCase().padStart(4, '0')}`;
}
