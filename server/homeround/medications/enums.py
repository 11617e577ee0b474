from enum import StrEnum


class Frequency(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"
    INTERVAL = "interval"
    PRN = "prn"


class SupportLevel(StrEnum):
    ADMINISTER = "administer"
    ASSIST = "assist"
    PROMPT = "prompt"
    SELF = "self"
