from concurrent.futures import ThreadPoolExecutor


def read_json(response):
    """Return the body of a successful response, and fail with the body of any other."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json()


def read_error(response):
    return response.status_code, response.json().get("code")


def read_field_errors(response):
    """Return the error code of each field path in a 422."""
    assert response.status_code == 422, f"{response.status_code} {response.text}"
    return {path: error["code"] for path, error in response.json()["fields"].items()}


def run_concurrently(*functions):
    """Call `functions` at once and return their results. Each request has its own transaction."""
    with ThreadPoolExecutor(len(functions)) as executor:
        return [future.result() for future in [executor.submit(each) for each in functions]]
