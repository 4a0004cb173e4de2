id: 573
scientific_name: Prenanthes purpurea
author: L.
synonyms: []
common_names:
  de: Purpur-Hasenlattich
  de_ch: Purpurlattich
  en: Purple Lettuce
levels: [L1, L2, L3, SILVER]
height_cm: [40, 150]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Nickende Köpfchen mit zwei bis fünf purpurnen Zungen
    en: Nodding heads of two to five purple florets
  - organ: leaf
    de: Blätter kahl, unterseits blaugrün, herzförmig umfassend
    en: Leaves hairless, blue-green beneath, clasping with a heart-shaped base
morphology:
  de: >-
    Die schlanke, kahle Waldstaude führt Milchsaft. Ihre dünnen, länglichen Blätter sind oft geigenförmig
    eingebuchtet, entfernt gezähnt und umfassen den Stängel herzförmig. In der lockeren, überhängenden
    Rispe nicken schmale Köpfchen mit wenigen purpurvioletten, zurückgebogenen Zungenblüten, aus
    denen die Griffel weit herausragen. Der Pappus ist weiß.
  en: >-
    This slender, hairless woodland perennial has milky sap. Its thin, oblong leaves are often
    waisted like a fiddle, distantly toothed and clasp the stem with a heart-shaped base. In the
    loose, arching panicle nod narrow heads of a few red-violet, recurved strap florets with far-protruding
    styles. The pappus is white.
facts:
  de: >-
    Er ist ein treuer Begleiter montaner Buchen- und Tannenwälder und kommt mit sehr wenig Licht
    aus. Rehe verbeißen ihn gern. Der Gattungsname setzt sich aus den griechischen Wörtern für
    vorgeneigt und Blüte zusammen.
  en: >-
    A faithful companion of montane beech and fir woods, it gets by on very little light. Roe
    deer browse it readily. The generic name joins the Greek words for drooping and flower.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [purple]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [10_to_20_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [nodding]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [forest, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [shade, half_shade]
