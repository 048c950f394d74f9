import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import {
	commitImport,
	discardImport,
	fetchImport,
	fetchImports,
	undoImport,
	updateImport,
	uploadImport,
} from "../services/importService";
import { CURSOR_PAGING_OPTIONS } from "../services/queryClient";
import useCurrentStore from "./useCurrentStore";
import useDeviceServices from "./useDeviceServices";

const PROGRESS_POLL_INTERVAL_MS = 700;
const HISTORY_POLL_INTERVAL_MS = 2000;

const buildDetailKey = (importId) => ["import", importId];
const isRunning = (record) => record?.status === "running";

/** An import can change the menu, members, orders and every report. */
function refetchBrandData(queryClient) {
	queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== "import" });
}

export function useImportHistory() {
	const { brand } = useCurrentStore();
	return useInfiniteQuery({
		queryKey: ["imports", brand.id],
		queryFn: ({ pageParam }) => fetchImports(brand.id, pageParam),
		...CURSOR_PAGING_OPTIONS,
		refetchInterval: ({ state }) =>
			state.data?.pages[0].items.some(isRunning) && HISTORY_POLL_INTERVAL_MS,
	});
}

/** Polls while the import is running. */
export function useImport(importId) {
	const queryClient = useQueryClient();
	const queryKey = buildDetailKey(importId);
	return useQuery({
		queryKey,
		async queryFn() {
			const record = await fetchImport(importId);
			const previous = queryClient.getQueryData(queryKey);
			if (previous && previous.status !== record.status) {
				refetchBrandData(queryClient);
			}
			return record;
		},
		refetchOnMount: ({ state }) => state.data?.status !== "preview" && "always",
		refetchInterval: ({ state }) => isRunning(state.data) && PROGRESS_POLL_INTERVAL_MS,
	});
}

/** A mutation of `{ kind, storeId, file }`, with `uploadedFraction` between 0 and 1. */
export function useUploadImport() {
	const { brand } = useCurrentStore();
	const { files } = useDeviceServices();
	const queryClient = useQueryClient();
	const [uploadedFraction, setUploadedFraction] = useState(0);
	const mutation = useMutation({
		async mutationFn({ kind, storeId, file }) {
			setUploadedFraction(0);
			const filePart = await files.createFormPart(file);
			return uploadImport(brand.id, { kind, storeId, filePart }, ({ progress }) =>
				setUploadedFraction(progress ?? 0),
			);
		},
		onSuccess: (record) => queryClient.setQueryData(buildDetailKey(record.id), record),
	});
	return { ...mutation, uploadedFraction };
}

function useImportMutation(importId, sendRequest, onSuccess) {
	const queryClient = useQueryClient();
	const queryKey = buildDetailKey(importId);
	return useMutation({
		mutationKey: queryKey,
		mutationFn: (variables) => sendRequest(importId, variables),
		onSuccess(record) {
			queryClient.setQueryData(queryKey, record);
			onSuccess?.(queryClient);
		},
		// The request may have been carried out although its response was lost.
		onError() {
			queryClient.invalidateQueries({ queryKey });
		},
	});
}

export function useUpdateImport(importId) {
	return useImportMutation(importId, updateImport);
}

export function useCommitImport(importId) {
	return useImportMutation(importId, commitImport, (queryClient) => {
		queryClient.invalidateQueries({ queryKey: ["imports"] });
	});
}

export function useUndoImport(importId) {
	return useImportMutation(importId, undoImport, refetchBrandData);
}

/** Deletes the uploaded file when the screen closes on an unconfirmed preview. */
export function useDiscardPreviewOnLeave(importId, navigation) {
	const queryClient = useQueryClient();
	// A failure needs no message: the server deletes abandoned previews by itself.
	const { mutate: discard } = useMutation({ mutationFn: discardImport });

	useEffect(
		() =>
			navigation.addListener("beforeRemove", () => {
				const key = buildDetailKey(importId);
				const isPreview = queryClient.getQueryData(key)?.status === "preview";
				if (isPreview && !queryClient.isMutating({ mutationKey: key })) {
					discard(importId);
				}
			}),
		[discard, importId, navigation, queryClient],
	);
}
