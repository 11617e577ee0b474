from fastapi import APIRouter

router = APIRouter(tags=["service_users"])
