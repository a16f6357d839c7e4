"""Prints the OpenAPI document. No database connection is opened."""

import json

from dev.app import create_dev_app
from dev.databases import DEV_DATABASE_URL

print(json.dumps(create_dev_app(DEV_DATABASE_URL).openapi(), indent=2))
