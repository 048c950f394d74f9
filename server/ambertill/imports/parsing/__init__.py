"""Turns an uploaded file into validated records. It runs in a worker process."""
