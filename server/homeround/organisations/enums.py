from enum import StrEnum


class CheckinMethodSetting(StrEnum):
    GPS = "gps"
    QR = "qr"
    EITHER = "either"
