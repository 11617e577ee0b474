from enum import StrEnum


class Role(StrEnum):
    CARE_WORKER = "care_worker"
    COORDINATOR = "coordinator"
    ADMINISTRATOR = "administrator"


ADMIN_ROLES = (Role.COORDINATOR, Role.ADMINISTRATOR)
