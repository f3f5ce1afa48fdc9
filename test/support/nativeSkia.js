// Makes Skia's WebAssembly build refuse the calls that fail only on a phone. The native bindings are in cpp/api.
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { JsiSkDataFactory } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkDataFactory';
import { JsiSkMaskFilter } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkMaskFilter';

function refuseArgument(prototype, methodName, isRefused, reason) {
    const method = prototype[methodName];
    prototype[methodName] = function (...args) {
        if (args.some(isRefused)) {
            throw new TypeError(`On a phone, ${methodName} ${reason}`);
        }
        return method.apply(this, args);
    };
}

// JsiSkCanvas.h and JsiSkMaskFilter.h export no `dispose`.
JsiSkCanvas.prototype.dispose = undefined;
JsiSkMaskFilter.prototype.dispose = undefined;

// JsiSkCanvas.h finds an optional argument by counting the arguments.
for (const methodName of Object.getOwnPropertyNames(JsiSkCanvas.prototype).filter((name) =>
    /^(draw|clip)/.test(name),
)) {
    refuseArgument(
        JsiSkCanvas.prototype,
        methodName,
        (value) => value === undefined,
        'throws on an undefined argument',
    );
}

// Node's Buffers share a pool, and never occur on a phone.
const isPartialView = (bytes) => !Buffer.isBuffer(bytes) && bytes.byteLength < bytes.buffer.byteLength;
refuseArgument(JsiSkDataFactory.prototype, 'fromBytes', isPartialView, 'copies the whole buffer of a subarray');
