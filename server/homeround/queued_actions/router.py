from fastapi import APIRouter

router = APIRouter(tags=["queued_actions"])
