id: 714
scientific_name: Sonchus oleraceus
author: L.
synonyms: []
common_names:
  de: Kohl-Gänsedistel
  de_ch: Kohl-Gänsedistel
  en: Smooth Sow-thistle
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Öhrchen zugespitzt, vom Stängel abstehend
    en: Auricles pointed, spreading from the stem
  - organ: leaf
    de: Blätter weich, matt blaugrün, mit großem dreieckigem Endlappen
    en: Leaves soft, dull blue-green, with a large triangular end lobe
morphology:
  de: >-
    Der dicke, hohle Stängel bricht leicht und gibt reichlich Milchsaft ab. Die weichen, matten
    Blätter sind meist tief fiederteilig mit dreieckigem Endabschnitt, stechen nicht und umfassen
    ihn mit spitzen, pfeilförmigen Öhrchen. Die hellgelben, etwa 2 cm breiten Köpfe stehen doldenrispig.
    Unter der Lupe sind die Früchte fein querrunzelig.
  en: >-
    The thick, hollow stem snaps easily and bleeds plenty of latex. The soft, matt leaves are
    usually deeply lobed with a triangular end segment, do not prick and clasp with pointed, arrow-like
    auricles. Pale yellow heads about 2 cm wide stand in a corymb. Under a lens the fruits are
    finely cross-wrinkled.
facts:
  de: >-
    Als Kulturbegleiterin hat sie fast die ganze Erde besiedelt und wächst in Beeten, an Mauerfüßen
    und auf Schutt. Die Köpfe schließen sich oft schon am frühen Nachmittag. In den Blättern sieht
    man häufig helle Gänge von Minierfliegen.
  en: >-
    Following people, it has colonised almost the whole world and grows in flower beds, at wall
    bases and on rubble. The heads often close by early afternoon. Pale tunnels of leaf-mining
    flies are common in the leaves.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
