/** A work that reaches the app inside a pod or a package, whose license file does not cover it. */
export interface EmbeddedNotice {
  name: string;
  /** `terms/<spdxId>.txt` has the text. */
  spdxId: 'Apache-2.0' | 'BSD-3-Clause' | 'MIT';
  attribution: string;
}

export const ICON_FONT_NOTICE: EmbeddedNotice = {
  name: 'Material Design Icons',
  spdxId: 'Apache-2.0',
  attribution: 'By the Pictogrammers icon group.',
};

/** Boost, minizip and SQLite are also linked. Their licenses need no notice in a binary. */
export const NATIVE_LIBRARY_NOTICES: EmbeddedNotice[] = [
  {
    name: 'double-conversion',
    spdxId: 'BSD-3-Clause',
    attribution: 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
  },
  {
    name: 'fast_float',
    spdxId: 'MIT',
    attribution: 'Copyright (c) 2021 The fast_float authors',
  },
  {
    name: 'fmt',
    spdxId: 'MIT',
    attribution: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  },
  {
    name: 'Folly',
    spdxId: 'Apache-2.0',
    attribution: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  },
  {
    name: 'glog',
    spdxId: 'BSD-3-Clause',
    attribution: 'Copyright (c) Google Inc. All rights reserved.',
  },
  {
    name: 'Gumbo',
    spdxId: 'Apache-2.0',
    attribution: 'Copyright 2010 Google Inc. All Rights Reserved.',
  },
  {
    name: 'Hermes',
    spdxId: 'MIT',
    attribution: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  },
  {
    name: 'MMKV',
    spdxId: 'BSD-3-Clause',
    attribution:
      'Copyright (C) 2018 THL A29 Limited, a Tencent company. All rights reserved. ' +
      'This product includes software developed by the OpenSSL Project for use in the OpenSSL ' +
      'Toolkit, and cryptographic software written by Eric Young.',
  },
  {
    name: 'SocketRocket',
    spdxId: 'BSD-3-Clause',
    attribution: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
  },
  {
    name: 'ZipArchive',
    spdxId: 'MIT',
    attribution: 'Copyright (c) ZipArchive, https://github.com/ZipArchive',
  },
];
