from fastapi import APIRouter

router = APIRouter(tags=["late_entries"])
