"""Procedural renderer of blister pack photos. Needs only NumPy and OpenCV."""
